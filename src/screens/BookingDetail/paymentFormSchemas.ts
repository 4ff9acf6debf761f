import {z} from 'zod';
import {buildOptionalAmountSchema} from '../../domain/fieldSchemas';
import type {DeviceLocale} from '../../domain/locale';
import {toThousandths} from '../../domain/money';

const BELOW_DEPOSIT_ISSUE = {
  path: ['paidAmount'],
  message: 'This includes the deposit, so it can’t be less than the deposit',
};

const coversDeposit = (
  paidAmount: string | null,
  depositAmount: string | null,
): boolean =>
  paidAmount === null ||
  toThousandths(paidAmount) >= toThousandths(depositAmount ?? '0');

export const buildDepositSchema = (locale: DeviceLocale) =>
  z.object({
    depositAmount: buildOptionalAmountSchema(locale),
    alsoConfirm: z.boolean(),
  });

export const buildFullPaymentSchema = (
  locale: DeviceLocale,
  depositAmount: string | null,
) =>
  z
    .object({paidAmount: buildOptionalAmountSchema(locale)})
    .refine(
      ({paidAmount}) => coversDeposit(paidAmount, depositAmount),
      BELOW_DEPOSIT_ISSUE,
    );

export const buildAmountsSchema = (locale: DeviceLocale) => {
  const amountSchema = buildOptionalAmountSchema(locale);
  return z
    .object({
      totalPrice: amountSchema,
      depositAmount: amountSchema,
      paidAmount: amountSchema,
    })
    .refine(
      ({paidAmount, depositAmount}) => coversDeposit(paidAmount, depositAmount),
      BELOW_DEPOSIT_ISSUE,
    );
};
