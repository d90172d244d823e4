import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { normalizePickedTime, PICKER_TIME_ZONE_NAME } from './pickerTime';

/** Android has no combined picker, so the date dialog leads to the time dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { initialValue, minimum, onConfirm, onCancel } = props;

  const confirmTime = useEffectEvent((date: Date) => onConfirm(normalizePickedTime(date, minimum)));

  const openDialogs = useEffectEvent(() => {
    const commonOptions = {
      timeZoneName: PICKER_TIME_ZONE_NAME,
      onDismiss: onCancel,
      onError(error: Error) {
        console.error('Opening the date and time picker failed', error);
        onCancel();
      },
    };
    DateTimePickerAndroid.open({
      ...commonOptions,
      mode: 'date',
      value: new Date(initialValue),
      minimumDate: minimum === undefined ? undefined : new Date(minimum),
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          ...commonOptions,
          mode: 'time',
          value: date,
          is24Hour: true,
          onValueChange: (_timeEvent, dateTime) => confirmTime(dateTime),
        }),
    });
  });

  useEffect(() => openDialogs(), []);

  return null;
}
