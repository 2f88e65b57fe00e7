import { COLUMN_ROLES, isQuestionAnswered, type ImportAnswers } from '@halflight/core/import';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ListCard,
  SectionHeader,
  SelectRow,
  StackScreen,
  useAnnouncement,
} from '../../design';
import { joinLabels } from '../../i18n/labels';
import { formatCellText } from './formatCellText';
import type { Mapping } from './importSteps';
import { MappingQuestion } from './MappingQuestion';
import { useColumnName } from './useColumnName';

const EXAMPLE_COUNT = 2;

interface MappingStepProps {
  mapping: Mapping;
  isBusy: boolean;
  onAnswersChange: (answers: ImportAnswers) => void;
  onColumnRolesChange: (columnRoles: ImportAnswers['columnRoles']) => void;
  onContinue: () => void;
}

export function MappingStep({
  mapping: { columns, questions, answers },
  isBusy,
  onAnswersChange,
  onColumnRolesChange,
  onContinue,
}: MappingStepProps): ReactNode {
  const { t } = useTranslation('dataImport');
  const getColumnName = useColumnName();
  const [submitCount, setSubmitCount] = useState(0);
  const roleOptions = COLUMN_ROLES.map((role) => ({ value: role, label: t(`roles.${role}`) }));
  useAnnouncement(t('mapping.title'));

  function submitAnswers(): void {
    if (questions.every((question) => isQuestionAnswered(question, answers))) onContinue();
    else setSubmitCount(submitCount + 1);
  }

  return (
    <StackScreen
      title={t('mapping.title')}
      submitCount={submitCount}
      footer={<Button label={t('mapping.continue')} isBusy={isBusy} onPress={submitAnswers} />}
    >
      {questions.length > 0 && <Banner tone="accent" message={t('mapping.intro')} />}
      {questions.map((question, index) => (
        <MappingQuestion
          key={index}
          question={question}
          answers={answers}
          hasError={submitCount > 0 && !isQuestionAnswered(question, answers)}
          onAnswer={(answer) => onAnswersChange({ ...answers, ...answer })}
        />
      ))}
      {columns.length > 0 && (
        <>
          <SectionHeader title={t('mapping.columnsTitle')} />
          <ListCard>
            {columns.map((column) => (
              <SelectRow
                key={column.index}
                title={getColumnName(column)}
                description={joinLabels(
                  column.examples.slice(0, EXAMPLE_COUNT).map(formatCellText),
                )}
                options={roleOptions}
                value={column.role}
                onChange={(role) => {
                  setSubmitCount(0);
                  onColumnRolesChange({ ...answers.columnRoles, [column.index]: role });
                }}
              />
            ))}
          </ListCard>
        </>
      )}
    </StackScreen>
  );
}
