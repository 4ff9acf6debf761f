import pick from 'lodash/pick';
import type {Control} from 'react-hook-form';
import {z} from 'zod';
import type {Workspace} from '../../domain/types';
import {workspaceFormSchema} from '../Onboarding/workspaceForm';

export const businessFormSchema = workspaceFormSchema
  .omit({spaces: true})
  .extend({openingTime: z.string(), closingTime: z.string()})
  .refine(({openingTime, closingTime}) => closingTime > openingTime, {
    path: ['closingTime'],
    message: 'Closing time must be after the opening time',
  });

type BusinessFormValues = z.infer<typeof businessFormSchema>;

export type BusinessFormControl = Control<BusinessFormValues>;

export const buildBusinessFormValues = (
  workspace: Workspace,
): BusinessFormValues =>
  pick(workspace, 'name', 'timeZone', 'currency', 'openingTime', 'closingTime');
