import minBy from 'lodash/minBy';
import {z} from 'zod';
import {SPACE_COLORS} from '../../constants/theme';
import {
  optionalCapacitySchema,
  turnaroundMinutesSchema,
} from '../../domain/fieldSchemas';
import type {Space} from '../../domain/types';
import {buildUniqueNameSchema} from '../../domain/uniqueNameSchema';

export const buildSpaceFormSchema = (
  spaces: Space[],
  space: Space | undefined,
) =>
  z.object({
    name: buildUniqueNameSchema({
      rows: spaces,
      currentName: space?.name,
      missingMessage: 'Name this space',
    }),
    capacity: optionalCapacitySchema,
    color: z.string(),
    setupMinutes: turnaroundMinutesSchema,
    cleanupMinutes: turnaroundMinutesSchema,
  });

type SpaceFormSchema = ReturnType<typeof buildSpaceFormSchema>;
export type SpaceFormValues = z.input<SpaceFormSchema>;
export type SpaceFormOutput = z.output<SpaceFormSchema>;

const findLeastUsedColor = (spaces: Space[]): string =>
  minBy(
    Object.values(SPACE_COLORS),
    color => spaces.filter(space => space.color === color).length,
  ) ?? SPACE_COLORS.Violet;

export const buildSpaceFormValues = (
  spaces: Space[],
  space: Space | undefined,
): SpaceFormValues => ({
  name: space?.name ?? '',
  capacity: String(space?.capacity ?? ''),
  color: space?.color ?? findLeastUsedColor(spaces),
  setupMinutes: String(space?.setupMinutes || ''),
  cleanupMinutes: String(space?.cleanupMinutes || ''),
});
