import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportIntroduction } from '../../components/catalog/ImportIntroduction';
import { ImportMappingForm } from '../../components/catalog/ImportMappingForm';
import { ImportReport } from '../../components/catalog/ImportReport';
import { Button, ErrorNotice, Header, Screen, Stepper } from '../../components/common';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { type CatalogImport, useCatalogImport } from '../../hooks/useCatalogImport';
import type { ScreenProps } from '../../routes/types';

const STEPS = ['file', 'columns', 'preview'] as const;

export function CatalogImportScreen({ navigation }: ScreenProps<'CatalogImport'>): ReactElement {
  const { t } = useTranslation();
  const flow = useCatalogImport();
  const { progress } = flow;
  const step = progress?.step ?? 'file';
  const hasPreviousStep = step === 'columns' || step === 'preview';
  const hasReport = step === 'preview' || step === 'result';
  useAndroidBack(hasPreviousStep, flow.goToPreviousStep);
  return (
    <Screen
      isScrollable={!hasReport}
      header={
        <Header
          title={t('catalog.import.title')}
          onBack={hasPreviousStep ? flow.goToPreviousStep : undefined}
        >
          {step !== 'result' && (
            <Stepper
              labels={STEPS.map(name => t(`catalog.import.steps.${name}`))}
              currentIndex={STEPS.indexOf(step)}
            />
          )}
        </Header>
      }
      footer={
        <>
          <ErrorNotice error={flow.error} onRetry={flow.retryRequest} />
          <StepButton flow={flow} onDone={navigation.goBack} />
        </>
      }
    >
      {!progress && <ImportIntroduction />}
      {progress?.step === 'columns' && (
        <ImportMappingForm progress={progress} onChange={flow.changeMapping} />
      )}
      {progress && hasReport && <ImportReport key={step} result={progress.result} />}
    </Screen>
  );
}

function StepButton({
  flow: { progress, isBusy, pickFile, goToNextStep },
  onDone,
}: {
  flow: CatalogImport;
  onDone(): void;
}): ReactElement {
  const { t } = useTranslation();
  if (!progress) {
    return (
      <Button
        icon={FileUp}
        label={t('catalog.import.chooseFile')}
        isBusy={isBusy}
        onPress={pickFile}
      />
    );
  }
  if (progress.step === 'columns') {
    return <Button label={t('common.next')} isBusy={isBusy} onPress={goToNextStep} />;
  }
  if (progress.step === 'result') {
    return <Button label={t('common.done')} onPress={onDone} />;
  }
  const { newCount, changedCount, unchangedCount } = progress.result;
  const count = newCount + changedCount + unchangedCount;
  return (
    <Button
      label={t('catalog.import.apply', { count })}
      isBusy={isBusy}
      isDisabled={count === 0}
      onPress={goToNextStep}
    />
  );
}
