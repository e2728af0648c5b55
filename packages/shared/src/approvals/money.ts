import { z } from "zod";

const MINOR_UNITS_PER_UNIT = 100;

export function convertToMinorUnits(amount: number): number {
  return Math.round(amount * MINOR_UNITS_PER_UNIT);
}

export function convertFromMinorUnits(minorUnits: number): number {
  return minorUnits / MINOR_UNITS_PER_UNIT;
}

/** Adds in whole minor units, so the sum has no floating-point error. */
export function sumAmounts(amounts: readonly number[]): number {
  return convertFromMinorUnits(
    amounts.reduce((sum, amount) => sum + convertToMinorUnits(amount), 0)
  );
}

/** A decimal amount that is a whole number of minor units. */
export const moneySchema = z
  .number()
  .refine(
    amount => convertFromMinorUnits(convertToMinorUnits(amount)) === amount,
    "amount_too_precise"
  );
