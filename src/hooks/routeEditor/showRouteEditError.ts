import { RouteLimitError } from '../../domain/routeEditing/routeStops';
import { i18n } from '../../i18n/i18n';
import { showErrorToast, showToast } from '../../lib/toast/showToast';

export function showRouteEditError(error: unknown): void {
  if (error instanceof RouteLimitError) {
    showToast(i18n.t(`routeEditor.limits.${error.limit}`), 'error');
  } else {
    showErrorToast(error);
  }
}
