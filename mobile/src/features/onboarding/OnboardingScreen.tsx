import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Banner,
  BrandHeader,
  Button,
  Card,
  CheckboxRow,
  Column,
  Divider,
  FieldError,
  GradientScreen,
  Row,
  SwitchRow,
  Text,
  useHasLargeText,
  type Tone,
} from '../../design';
import { useRuntime } from '../../runtime';
import { LEGAL_DOCUMENTS } from '../legal/LegalScreen';
import { useSignIn, type SignInFailure } from './useSignIn';

const FAILURE_TONES: Record<SignInFailure, Tone> = {
  cancelled: 'neutral',
  offline: 'notice',
  refused: 'danger',
  unavailable: 'notice',
};

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'account', 'common', 'legal', 'settings']);
  const session = useStore(useRuntime().session.state);
  const { signIn, isSigningIn, failure } = useSignIn();
  const [isAgeConfirmed, setIsAgeConfirmed] = useState(false);
  const [isDisclaimerAccepted, setIsDisclaimerAccepted] = useState(false);
  const [analyticsOn, setAnalyticsOn] = useState(false);
  const [submitCount, setSubmitCount] = useState(0);

  function submitForm(): void {
    setSubmitCount(submitCount + 1);
    if (isAgeConfirmed && isDisclaimerAccepted) signIn(analyticsOn);
  }

  // At large text sizes the footnote scrolls, because the footer would cover most of the screen.
  const hasLargeText = useHasLargeText();
  const footnote = (
    <Text variant="caption" color="secondary" align="center">
      {t('footnote')}
    </Text>
  );

  return (
    <GradientScreen
      isFocused={useIsFocused()}
      submitCount={submitCount}
      header={<BrandHeader title={t('common:appName')} subtitle={t('tagline')} />}
      footer={
        <>
          {failure && (
            <Banner
              tone={FAILURE_TONES[failure]}
              title={t(`failures.${failure}.title`)}
              message={t(`failures.${failure}.message`)}
            />
          )}
          <Button label={t('continue')} isBusy={isSigningIn} onPress={submitForm} />
          {!hasLargeText && footnote}
        </>
      }
    >
      {session.status === 'signedOut' && session.wasAccountDeleted && (
        <Banner message={t('account:deletion.done')} />
      )}
      {session.status === 'expired' && (
        <Banner title={t('expired.title')} message={t('expired.message')} />
      )}
      <Card>
        <Column>
          <Text role="heading" variant="cardTitle">
            {t('title')}
          </Text>
          <CheckboxRow
            title={t('age.title')}
            description={t('age.description')}
            value={isAgeConfirmed}
            onChange={setIsAgeConfirmed}
          />
          <FieldError
            message={submitCount > 0 && !isAgeConfirmed ? t('age.required') : undefined}
          />
          <CheckboxRow
            title={t('disclaimer.title')}
            description={t('disclaimer.description')}
            value={isDisclaimerAccepted}
            onChange={setIsDisclaimerAccepted}
          />
          <FieldError
            message={
              submitCount > 0 && !isDisclaimerAccepted ? t('disclaimer.required') : undefined
            }
          />
          <Row wrap justify="space-evenly">
            {LEGAL_DOCUMENTS.map((document) => (
              <Button
                key={document}
                label={t(`legal:${document}.title`)}
                variant="text"
                size="small"
                onPress={() => router.push(`/legal/${document}`)}
              />
            ))}
          </Row>
          <Divider />
          <SwitchRow
            title={t('settings:analytics.title')}
            description={t('settings:analytics.description')}
            value={analyticsOn}
            onChange={setAnalyticsOn}
          />
        </Column>
      </Card>
      {hasLargeText && footnote}
    </GradientScreen>
  );
}
