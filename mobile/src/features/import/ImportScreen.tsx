import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { DoneStep } from './DoneStep';
import { applyColumnRoles, applyMapping, type Mapping } from './importSteps';
import { MappingStep } from './MappingStep';
import { PickStep } from './PickStep';
import { PreviewStep } from './PreviewStep';
import { useImportFlow } from './useImportFlow';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function ImportScreen(): ReactNode {
  const navigation = useNavigation();
  const { step, isBusy, setStep, computeStep, pickFile, confirmImport, revertImport } =
    useImportFlow();
  const showMapping = (mapping: Mapping): void => setStep({ name: 'mapping', mapping });

  // The header's back button, the back gesture and Android's back button all go back one step.
  const isInProgress = isBusy || step.name === 'mapping' || step.name === 'preview';
  usePreventRemove(isInProgress, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) return navigation.dispatch(action);
    if (isBusy) return;
    const hasMappingStep =
      step.name === 'preview' && Object.keys(step.preview.mapping.answers).length > 0;
    if (hasMappingStep) showMapping(step.preview.mapping);
    else setStep({ name: 'pick', failure: null });
  });

  switch (step.name) {
    case 'pick':
      return <PickStep failure={step.failure} isBusy={isBusy} onPickFile={pickFile} />;
    case 'mapping':
      return (
        <MappingStep
          mapping={step.mapping}
          isBusy={isBusy}
          onAnswersChange={(answers) => showMapping({ ...step.mapping, answers })}
          onColumnRolesChange={(roles) =>
            computeStep((context) => applyColumnRoles(step.mapping, roles, context))
          }
          onContinue={() => computeStep((context) => applyMapping(step.mapping, context))}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          preview={step.preview}
          isBusy={isBusy}
          onChangeMapping={() => showMapping(step.preview.mapping)}
          onConfirm={(writes) => confirmImport(step.preview, writes)}
          onPickFile={() => {
            setStep({ name: 'pick', failure: null });
            pickFile();
          }}
        />
      );
    case 'done':
      return (
        <DoneStep
          fileName={step.preview.mapping.file.fileName}
          writes={step.writes}
          isBusy={isBusy}
          onUndo={() => revertImport(step.preview, step.receipt)}
        />
      );
  }
}
