import { useRouter } from 'expo-router';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ScrollView } from 'react-native';

import { MAX_PLAN_TITLE_LENGTH, type Plan } from '../../domain/plan/plan';
import { useOpenClimb } from '../../hooks/climb/useOpenClimb';
import { useFiling } from '../../hooks/notices/useFiling';
import { useNoticeStatus } from '../../hooks/notices/useNoticeStatus';
import { usePlanEditor } from '../../hooks/plans/usePlanEditor';
import { useRuntime } from '../../hooks/useRuntime';
import { showToast } from '../../lib/toast/showToast';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { FormTextField } from '../common/FormTextField';
import { Screen } from '../common/Screen';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { RouteDownloadButton } from '../downloads/RouteDownloadButton';
import { RouteDownloadProgress } from '../downloads/RouteDownloadProgress';
import { FilingRequirementsSheet } from '../notice/FilingRequirementsSheet';
import { NoticeCard } from '../notice/NoticeCard';
import { PlanActionRows } from './PlanActionRows';
import { PlanDateFields } from './PlanDateFields';
import { PlanItinerary } from './PlanItinerary';
import { PlanRouteOverview } from './PlanRouteOverview';
import { PlanSectionRows } from './PlanSectionRows';
import { PlanWarnings } from './PlanWarnings';

/** In a shorter window only the main action is pinned, to leave room for the plan. */
const MIN_HEIGHT_FOR_FULL_FOOTER = 700;

export function PlanEditorScreen({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { notices } = useRuntime();
  const router = useRouter();
  const editor = usePlanEditor(plan);
  const { dates, saveThen, openScreen } = editor;
  const filing = useFiling();
  const isDraft = useNoticeStatus(plan) === 'draft';
  const isClimbing = useOpenClimb() !== null;
  const hasFullFooter = useWindowDimensions().height >= MIN_HEIGHT_FOR_FULL_FOOTER;
  const scrollRef = useRef<ScrollView>(null);

  function filePlan(): void {
    scrollRef.current?.scrollTo({ y: 0 });
    saveThen(filing.filePlan);
  }

  const printNotice = () => saveThen(notices.printNotice);

  const preparationButtons = (
    <ButtonRow>
      {isDraft && (
        <Button isCompact variant="secondary" label={t('notice.file')} onPress={filePlan} />
      )}
      <RouteDownloadButton isCompact planId={plan.id} route={plan.route} />
    </ButtonRow>
  );
  const climbButton = isClimbing ? (
    <Button
      label={t('plan.editor.backToClimb')}
      onPress={() => saveThen(() => router.dismissTo('/climb'))}
    />
  ) : (
    <Button
      icon={PlayIcon}
      variant={plan.route.routePoints.length === 0 ? 'secondary' : 'primary'}
      label={t('plan.editor.startClimb')}
      onPress={() => openScreen(`/climb/ready?planId=${plan.id}`)}
    />
  );

  return (
    <Screen
      title={plan.title || t('plan.untitled')}
      scrollRef={scrollRef}
      action={
        <Button
          isCompact
          variant="link"
          label={t('common.save')}
          onPress={() => saveThen(() => showToast(t('plan.editor.saved')))}
        />
      }
      footer={
        <>
          {hasFullFooter && preparationButtons}
          {climbButton}
        </>
      }
    >
      <NoticeCard plan={plan} onFile={filePlan} onPrint={printNotice} />
      <PlanRouteOverview route={plan.route} onEdit={() => openScreen(`/plan/route/${plan.id}`)} />
      {!hasFullFooter && preparationButtons}
      <RouteDownloadProgress planId={plan.id} route={plan.route} />
      <FormTextField
        control={editor.control}
        name="title"
        label={t('plan.editor.title')}
        placeholder={t('plan.editor.titlePlaceholder')}
        characterLimit={MAX_PLAN_TITLE_LENGTH}
        returnKeyType="done"
      />
      <PlanDateFields dates={dates} onChange={editor.setDates} />
      <PlanWarnings route={plan.route} dates={dates} />
      <PlanSectionRows plan={plan} onOpen={openScreen} />
      <PlanItinerary
        plan={plan}
        startAt={dates.startAt}
        onShowAll={() => openScreen(`/plan/itinerary/${plan.id}`)}
      />
      <PlanActionRows plan={plan} saveThen={saveThen} onPrint={printNotice} />
      <FilingRequirementsSheet
        plan={plan}
        requirements={filing.unmetRequirements}
        onClose={filing.dismissRequirements}
      />
      <UnsavedChangesGuard
        hasChanges={editor.isDirty}
        onSave={async () => (await editor.save()) !== null}
      />
    </Screen>
  );
}
