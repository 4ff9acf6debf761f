import {z} from 'zod';
import {getCurrencyOptions} from '../../components/fields/regionOptions';
import {
  buildNameSchema,
  optionalCapacitySchema,
} from '../../domain/fieldSchemas';
import type {DeviceLocale} from '../../domain/locale';
import {getListedZoneName} from '../../domain/time/zoneNames';

export const workspaceFormSchema = z.object({
  name: buildNameSchema('Enter your business name'),
  timeZone: z.string(),
  currency: z.string(),
  spaces: z.array(
    z.object({
      name: buildNameSchema('Name this space'),
      capacity: optionalCapacitySchema,
    }),
  ),
});

export type WorkspaceFormValues = z.input<typeof workspaceFormSchema>;
export type WorkspaceFormOutput = z.output<typeof workspaceFormSchema>;

export const EMPTY_SPACE = {name: '', capacity: ''};

export const buildDefaultValues = (
  locale: DeviceLocale,
): WorkspaceFormValues => ({
  name: '',
  timeZone: getListedZoneName(locale.timeZone),
  currency:
    getCurrencyOptions().find(option => option.value === locale.currency)
      ?.value ?? 'USD',
  spaces: [EMPTY_SPACE],
});
