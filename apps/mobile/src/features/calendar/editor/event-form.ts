import type { EventInput, eventInputSchema } from "@chancery/shared";
import { addMilliseconds } from "date-fns/addMilliseconds";
import type { z } from "zod";
import type { SchemaForm } from "../../../components/form";

export type EventForm = SchemaForm<
  z.input<typeof eventInputSchema>,
  EventInput
>;

/** Keeps the duration. An end before the start stays, because the user is moving the start to correct it. */
export function moveStart(form: EventForm, newStart: string): void {
  const { start, end } = form.getValues();
  const durationMs = Date.parse(end) - Date.parse(start);
  const newEnd =
    durationMs > 0 ? addMilliseconds(newStart, durationMs).toISOString() : end;
  form.setValue("start", newStart, { shouldDirty: true });
  form.setValue("end", newEnd, { shouldDirty: true, shouldValidate: true });
}
