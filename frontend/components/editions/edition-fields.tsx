import type { EditionDetails } from '@wellmet/contract/editions';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms/choice-field';
import { DateTimeField } from '@/components/forms/date-time-field';
import { FormField } from '@/components/forms/form-field';
import { TIME_ZONE_CHOICES } from './time-zone-choices';

/** An edition's name, place and dates, inside a `FormProvider` whose values hold them. */
export function EditionFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<EditionDetails>();
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });
  const zone = useController({ control, name: 'timezone' });

  function moveStart(date: string): void {
    start.field.onChange(date);
    if (date > end.field.value) end.field.onChange(date);
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('editions.fields.name')}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="city"
        label={t('editions.fields.city')}
        icon="location-outline"
        autoCapitalize="words"
      />
      <DateTimeField
        mode="date"
        label={t('editions.fields.startDate')}
        value={start.field.value}
        onChange={moveStart}
        error={start.fieldState.error?.message}
      />
      <DateTimeField
        mode="date"
        label={t('editions.fields.endDate')}
        value={end.field.value}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
      <ChoiceField
        label={t('editions.fields.timezone')}
        hint={t('editions.fields.timezoneHint')}
        icon="globe-outline"
        choices={TIME_ZONE_CHOICES}
        value={zone.field.value}
        onChange={zone.field.onChange}
        error={zone.fieldState.error?.message}
      />
    </>
  );
}
