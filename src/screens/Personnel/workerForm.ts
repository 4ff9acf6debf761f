import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {
  buildNameSchema,
  buildTextSchema,
  optionalPhoneSchema,
} from '../../domain/fieldSchemas';
import type {Worker} from '../../domain/types';

export const workerFormSchema = z.object({
  name: buildNameSchema('Enter their name'),
  roleLabel: buildTextSchema(),
  phone: optionalPhoneSchema,
  memberId: z.string().transform(id => id || null),
});

type WorkerFormValues = z.input<typeof workerFormSchema>;

export type WorkerForm = UseFormReturn<
  WorkerFormValues,
  unknown,
  z.output<typeof workerFormSchema>
>;

export const buildWorkerFormValues = (
  worker: Worker | undefined,
): WorkerFormValues => ({
  name: worker?.name ?? '',
  roleLabel: worker?.roleLabel ?? '',
  phone: worker?.phone ?? '',
  memberId: worker?.memberId ?? '',
});
