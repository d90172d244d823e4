import { zodResolver } from '@hookform/resolvers/zod';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getElement } from '../../domain/geo/getElement';
import { getRouteLegs } from '../../domain/route/routeLegs';
import type { RouteEditor } from '../../hooks/routeEditor/useRouteEditor';
import { formatRoutePointName } from '../../i18n/formatName';
import {
  applyPointForm,
  getPointFormValues,
  pointFormSchema,
} from '../../lib/routeEditor/pointForm';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Switch } from '../common/Switch';
import { KindPicker } from './KindPicker';
import { listPointActions, type PointAction } from './listPointActions';

/** One route point's fields and actions. However it is closed, what was typed is kept. */
export function PointSheet({ editor, seq }: { editor: RouteEditor; seq: number }) {
  const { t } = useTranslation();
  const { route } = editor;
  const point = getElement(route.routePoints, seq);
  const { [seq - 1]: legBefore, [seq]: legAfter } = getRouteLegs(route);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(pointFormSchema),
    defaultValues: getPointFormValues(point),
  });

  function submit({ transform, nextMode }: Partial<PointAction> = {}): void {
    void handleSubmit((values) => {
      const editedRoute = editor.edit((previousRoute) => {
        const labeledRoute = applyPointForm(previousRoute, seq, values);
        return transform?.(labeledRoute) ?? labeledRoute;
      });
      if (editedRoute && nextMode === 'trace') editor.startTracing(editedRoute, seq);
      else if (nextMode === 'insertAfter') editor.setMode({ type: nextMode, seq });
      else editor.resetMode();
    })();
  }

  return (
    <Sheet
      isOpen
      title={formatRoutePointName(point)}
      onClose={() => submit()}
      footer={<Button label={t('common.done')} onPress={submit} />}
    >
      <FormTextField control={control} name="name" label={t('routeEditor.point.name')} />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => <KindPicker value={field.value} onChange={field.onChange} />}
      />
      {legBefore && (
        <FormTextField
          control={control}
          name="legMin"
          inputMode="numeric"
          label={t('routeEditor.point.legTime', { name: formatRoutePointName(legBefore.from) })}
          placeholder={String(legBefore.computedStandardMin)}
          hint={t('routeEditor.point.legTimeHint', { minutes: legBefore.computedStandardMin })}
        />
      )}
      <ListGroup>
        {legBefore && legAfter && (
          <Controller
            control={control}
            name="isOvernightStop"
            render={({ field }) => (
              <ListRow
                icon={MoonIcon}
                title={t('routeEditor.point.overnightStop')}
                subtitle={t('routeEditor.point.overnightHint')}
                trailing={
                  <Switch
                    label={t('routeEditor.point.overnightStop')}
                    value={field.value}
                    onChange={field.onChange}
                  />
                }
              />
            )}
          />
        )}
        {listPointActions(route, seq, t).map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            tone={action.isDestructive ? 'danger' : 'secondary'}
            titleTone={action.isDestructive ? 'danger' : 'default'}
            hasChevron={false}
            onPress={() => submit(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
