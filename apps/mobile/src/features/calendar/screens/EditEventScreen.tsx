import { eventInputSchema, type EventInput } from "@chancery/shared";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../../components/form";
import { useApiMutation } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { getEventChanges } from "../editor/event-values";
import { EventFormScreen } from "../editor/EventFormScreen";
import { useSavedToast } from "../editor/use-saved-toast";
import { useScopePrompt, type ChangeScope } from "../use-scope-prompt";

export function EditEventScreen({
  navigation,
  route
}: StackScreenProps<"EditEvent">): ReactNode {
  const { ownerId, occurrence, ...event } = route.params.event;
  const { date, start, end } = occurrence;
  const originalValues = { ...event, start, end };
  const { t } = useTranslation();
  const promptScope = useScopePrompt();
  const showSavedToast = useSavedToast();
  const updateEvent = useApiMutation("updateEvent");
  const scopeRef = useRef<ChangeScope | null>(null);

  async function saveEvent(values: EventInput): Promise<void> {
    await updateEvent.mutateAsync({
      params: { id: event.id },
      query:
        scopeRef.current === "occurrence" ? { only: date } : { anchor: date },
      body: getEventChanges(values, originalValues)
    });
    showSavedToast(values);
    // Also closes the detail screen, whose occurrence may have moved or left the series.
    navigation.pop(2);
  }

  const form = useSchemaForm({
    schema: eventInputSchema,
    defaultValues: originalValues,
    onSubmit: saveEvent
  });

  async function submitWithScope(): Promise<boolean> {
    const needsScope = event.rrule !== "none" && form.hasUnsavedChanges;
    if (needsScope && (await form.trigger())) {
      const { rrule, repeatUntil } = form.getValues();
      const changesRule =
        rrule !== event.rrule || repeatUntil !== event.repeatUntil;
      scopeRef.current = await promptScope(
        "save",
        changesRule ? ["series"] : undefined
      );
      if (!scopeRef.current) return false;
    }
    return form.submit();
  }

  return (
    <EventFormScreen
      form={{ ...form, submit: submitWithScope }}
      title={t("calendar.editEvent")}
    />
  );
}
