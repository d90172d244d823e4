import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/common/Banner';
import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { QueryState } from '../../src/components/common/QueryState';
import { Screen } from '../../src/components/common/Screen';
import { OpenClimbCard } from '../../src/components/notice/OpenClimbCard';
import { PlanList } from '../../src/components/plan/PlanList';
import { usePlanCreation } from '../../src/hooks/plans/usePlanCreation';
import { usePlanSummaries } from '../../src/hooks/plans/usePlanSummaries';

export default function PlansScreen() {
  const { t } = useTranslation();
  const query = usePlanSummaries();
  const creation = usePlanCreation();
  const { importFailure } = creation;
  const hasPlans = Boolean(query.data?.length);

  const newPlanProps = {
    icon: PlusIcon,
    label: t('plan.list.newPlan'),
    isLoading: creation.isCreating,
    onPress: creation.createPlan,
  };
  const importProps = {
    label: t('plan.list.importGpx'),
    isLoading: creation.isImporting,
    onPress: creation.importGpx,
  };

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.plans')}
      isScrollable={!hasPlans}
      action={
        hasPlans && (
          <>
            <Button isCompact variant="secondary" {...importProps} />
            <Button isCompact {...newPlanProps} />
          </>
        )
      }
    >
      {importFailure && (
        <Banner
          tone="error"
          title={t(`plan.import.${importFailure.code}.title`)}
          message={t(`plan.import.${importFailure.code}.message`, importFailure)}
          onDismiss={creation.dismissImportFailure}
        />
      )}
      <OpenClimbCard />
      <QueryState query={query}>
        {(plans) =>
          hasPlans ? (
            <PlanList plans={plans} />
          ) : (
            <EmptyState
              illustration="map"
              title={t('plan.list.emptyTitle')}
              message={t('plan.list.emptyMessage')}
            >
              <Button {...newPlanProps} />
              <Button variant="text" {...importProps} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
