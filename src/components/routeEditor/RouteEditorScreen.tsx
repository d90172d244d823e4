import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getElement } from '../../domain/geo/getElement';
import type { Plan } from '../../domain/plan/plan';
import { useRouteEditor } from '../../hooks/routeEditor/useRouteEditor';
import { useGoBack } from '../../hooks/useGoBack';
import { formatError } from '../../i18n/formatError';
import { formatRoutePointName } from '../../i18n/formatName';
import { showErrorToast } from '../../lib/toast/showToast';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { PointSheet } from './PointSheet';
import { RouteEditorMap } from './RouteEditorMap';
import { RoutePanel } from './RoutePanel';
import { TracePanel } from './TracePanel';

export function RouteEditorScreen({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const editor = useRouteEditor(plan);
  const { route, mode, save } = editor;
  // A callback passed to `mutate` would be dropped when the autosave starts after it.
  const saveAndGoBack = () => save.mutateAsync().then(goBack, showErrorToast);

  return (
    <Screen
      title={t('routeEditor.title')}
      isScrollable={false}
      contentStyle={styles.content}
      action={<Button variant="link" isCompact label={t('common.done')} onPress={saveAndGoBack} />}
    >
      <RouteEditorMap editor={editor} />
      {save.error && (
        <View style={styles.banner}>
          <Banner
            tone="error"
            title={t('routeEditor.saveFailed')}
            message={formatError(save.error)}
            action={{ label: t('common.retry'), onPress: () => save.mutate() }}
          />
        </View>
      )}
      {mode.type === 'insertAfter' && (
        <View style={styles.banner}>
          <Banner
            title={t('routeEditor.insertAdvice', {
              name: formatRoutePointName(getElement(route.routePoints, mode.seq)),
            })}
            message={t('routeEditor.pointAdvice')}
            action={{ label: t('common.cancel'), onPress: editor.resetMode }}
          />
        </View>
      )}
      {mode.type === 'trace' && <TracePanel editor={editor} seq={mode.seq} />}
      {(mode.type === 'append' || mode.type === 'inspect') && (
        <RoutePanel editor={editor} plan={plan} />
      )}
      {mode.type === 'inspect' && <PointSheet editor={editor} seq={mode.seq} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0 },
  banner: { padding: spacing.md },
});
