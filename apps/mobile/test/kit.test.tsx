import { createId, enqueueRequest } from "@chancery/client";
import {
  createFieldError,
  createLineSchema,
  idSchema,
  localDateSchema
} from "@chancery/shared";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { useNavigation } from "@react-navigation/native";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Fragment, useState } from "react";
import { DeviceEventEmitter, Platform } from "react-native";
import { z } from "zod";
import {
  DateField,
  FormScreen,
  NumberField,
  SelectField,
  TextField,
  useDraftForm,
  usePrompt,
  useSchemaForm
} from "../src/components/form";
import {
  Button,
  Input,
  QueuedItemRow,
  Sheet,
  useConfirm
} from "../src/components/ui";
import { PeopleField, UnitField } from "../src/features/directory";
import {
  useAndroidBack,
  useApiMutation,
  useQueuedRequests
} from "../src/hooks";
import { DeviceError } from "../src/platform";
import { fillField, pressButton } from "./support/render-app";
import { renderScreen } from "./support/render-screen";

const schema = z.object({
  title: createLineSchema(10).min(1),
  amount: z.number().nullable(),
  kind: z.enum(["taxi", "hotel"]),
  date: localDateSchema.nullable(),
  userIds: z.array(idSchema),
  unitId: idSchema.nullable()
});
const defaultValues = {
  title: "Visit",
  amount: null,
  kind: "taxi" as const,
  date: null,
  userIds: [],
  unitId: null
};
const kindOptions = [
  { value: "taxi", label: "Taxi" },
  { value: "hotel", label: "Hotel" }
];

async function renderForm({
  useForm = useSchemaForm,
  server = new FakeServer(),
  pickerOptions = {}
} = {}) {
  const onSubmit = jest.fn();

  function TestForm() {
    const navigation = useNavigation();
    const { control, ...form } = useForm({
      schema,
      defaultValues,
      onSubmit: async values => {
        await onSubmit(values);
        navigation.goBack();
      }
    });
    return (
      <FormScreen form={form} title="Claim" submitLabel="Submit">
        <TextField control={control} name="title" label="Title" />
        <NumberField control={control} name="amount" label="Amount" />
        <SelectField
          control={control}
          name="kind"
          label="Kind"
          options={kindOptions}
        />
        <DateField control={control} name="date" label="Date" />
        <PeopleField
          control={control}
          name="userIds"
          label="People"
          isMultiple
          pickerOptions={pickerOptions}
        />
        <UnitField
          control={control}
          name="unitId"
          label="Unit"
          pickerOptions={pickerOptions}
        />
      </FormScreen>
    );
  }

  async function submitForm() {
    await pressButton("Submit");
    await screen.findByText("Previous screen");
    return onSubmit.mock.lastCall[0];
  }

  return { ...(await renderScreen(TestForm, server)), onSubmit, submitForm };
}

describe("forms", () => {
  test("submit parsed values", async () => {
    const { submitForm } = await renderForm();
    await fillField("Title", " Audit ");
    await fillField("Amount", "1,200.50");
    await pressButton("Kind: Taxi");
    fireEvent.press(await screen.findByRole("radio", { name: "Hotel" }));
    await pressButton("Date: Choose");
    fireEvent.changeText(screen.getByDisplayValue(/^\d{4}-/), "2027-03-05");
    await pressButton("Done");
    expect(await submitForm()).toMatchObject({
      title: "Audit",
      amount: 1200.5,
      kind: "hotel",
      date: "2027-03-05"
    });
  });

  test("do not submit a value that the schema refuses", async () => {
    const { onSubmit } = await renderForm();
    await fillField("Title", "Longer than ten");
    await pressButton("Submit");
    await screen.findByText("Use at most 10 characters.");
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test.each(["title", "fieldOutsideTheForm"])(
    "show a server error for %s",
    async field => {
      const { onSubmit } = await renderForm();
      onSubmit.mockImplementation(() => {
        throw createFieldError(field, "unknown_unit");
      });
      await pressButton("Submit");
      expect(
        await screen.findByText("This unit does not exist.")
      ).toBeOnTheScreen();
    }
  );

  test("keep typed text when the user declines to discard it", async () => {
    await renderForm();
    await fillField("Title", "Audit");
    await pressButton("Back");
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Audit");
  });

  async function goBackDuringSave() {
    const { onSubmit } = await renderForm();
    const save = {};
    onSubmit.mockReturnValue(
      new Promise((resolve, reject) => Object.assign(save, { resolve, reject }))
    );
    await fillField("Title", "Audit");
    await pressButton("Submit");
    await waitFor(() => expect(onSubmit).toHaveBeenCalled());
    await pressButton("Back");
    return save;
  }

  test("keep typed text when the user goes back during a save that fails", async () => {
    const save = await goBackDuringSave();
    save.reject(createFieldError("title", "forbidden"));
    await screen.findByText(/do not have permission/);
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Audit");
  });

  test("close when the user goes back during a save that succeeds", async () => {
    const save = await goBackDuringSave();
    save.resolve();
    expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
  });

  test("close when the user discards typed text", async () => {
    await renderForm();
    await fillField("Title", "Audit");
    await pressButton("Back");
    await pressButton("Discard");
    expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
  });
});

describe("draft forms", () => {
  const useForm: typeof useSchemaForm = options =>
    useDraftForm("claim", options);

  test("store each change", async () => {
    const { session } = await renderForm({ useForm });
    await fillField("Title", "Audit");
    expect(session.stores.unsent.readValue("drafts/claim")).toEqual({
      ...defaultValues,
      title: "Audit"
    });
  });

  test("delete the draft once submitted", async () => {
    const { session, submitForm } = await renderForm({ useForm });
    await fillField("Title", "Audit");
    await submitForm();
    expect(session.stores.unsent.listKeys("drafts/")).toEqual([]);
  });
});

describe("directory picker", () => {
  const server = new FakeServer();
  const finance = server.createUnit("Finance");
  const budget = server.createUnit("Budget", finance.id);
  const head = server.createUser({ unitId: finance.id });
  const analyst = server.createUser({ unitId: budget.id });

  async function selectAllOfFinance() {
    await pressButton("People: Choose");
    await pressButton("Finance");
    await pressButton("Select everyone in this unit");
  }

  test("selects a whole subtree except the excluded people", async () => {
    const { submitForm } = await renderForm({
      server,
      pickerOptions: { excludedIds: [head.id] }
    });
    await selectAllOfFinance();
    await pressButton("Done (1)");
    expect((await submitForm()).userIds).toEqual([analyst.id]);
  });

  test("selects nobody if a unit exceeds maxCount", async () => {
    await renderForm({ server, pickerOptions: { maxCount: 1 } });
    await selectAllOfFinance();
    await screen.findByText("Choose at most 1.");
    expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
  });

  test("starts at withinUnitId", async () => {
    const { submitForm } = await renderForm({
      server,
      pickerOptions: { withinUnitId: finance.id }
    });
    await pressButton("Unit: Choose");
    await pressButton("Budget");
    expect((await submitForm()).unitId).toBe(budget.id);
  });
});

describe("overlays", () => {
  function CommentSheet() {
    const [isOpen, setIsOpen] = useState(true);
    const [text, setText] = useState("");
    return (
      <Sheet
        isOpen={isOpen}
        title="Decision"
        hasUnsavedChanges={text !== ""}
        onClose={() => setIsOpen(false)}
      >
        <Input label="Comment" value={text} onChangeText={setText} />
      </Sheet>
    );
  }

  function performSystemBack() {
    if (Platform.OS === "android") {
      act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    } else {
      fireEvent(
        screen.getByRole("button", { name: "Dismiss" }),
        "accessibilityEscape"
      );
    }
  }

  test("the system's back action closes a sheet and keeps its screen", async () => {
    await renderForm();
    await pressButton("Kind: Taxi");
    await screen.findByRole("radio", { name: "Hotel" });
    performSystemBack();
    expect(screen.queryByRole("radio", { name: "Hotel" })).toBeNull();
    expect(screen.getByLabelText("Title")).toBeOnTheScreen();
  });

  if (Platform.OS === "android") {
    test("a sheet's content handles the back button before the sheet does", async () => {
      const onBack = jest.fn();
      function FolderList() {
        useAndroidBack(true, onBack);
        return null;
      }
      await renderScreen(function MoveButton() {
        const [isOpen, setIsOpen] = useState(false);
        return (
          <>
            <Button label="Move" onPress={() => setIsOpen(true)} />
            <Sheet isOpen={isOpen} title="Folders" onClose={jest.fn()}>
              <FolderList />
            </Sheet>
          </>
        );
      });
      await pressButton("Move");
      await screen.findByText("Folders");
      performSystemBack();
      expect(onBack).toHaveBeenCalled();
    });
  }

  test("a sheet keeps its input mounted while the user types", async () => {
    await renderScreen(CommentSheet);
    const input = await screen.findByLabelText("Comment");
    fireEvent.changeText(input, "A");
    expect(input).toBeOnTheScreen();
  });

  test("a sheet asks before typed text is lost", async () => {
    await renderScreen(CommentSheet);
    await fillField("Comment", "Agreed");
    await pressButton("Dismiss");
    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  async function submitPrompt(onSubmit: () => Promise<unknown>) {
    await renderScreen(function RenameButton() {
      const prompt = usePrompt();
      const options = {
        title: "Rename",
        label: "Name",
        confirmLabel: "Save",
        schema: schema.shape.title,
        onSubmit
      };
      return <Button label="Rename" onPress={() => prompt(options)} />;
    });
    await pressButton("Rename");
    await fillField("Name", "Minutes");
    await pressButton("Save");
  }

  test("a prompt keeps its text after a refusal", async () => {
    await submitPrompt(() =>
      Promise.reject(createFieldError("name", "forbidden"))
    );
    await screen.findByText(/do not have permission/);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Minutes");
  });

  test("a field's refusal is shown although its form has closed", async () => {
    let rejectRequest;
    await submitPrompt(
      () => new Promise((_resolve, reject) => (rejectRequest = reject))
    );
    await pressButton("Cancel");
    await waitFor(() =>
      expect(
        screen.queryByLabelText("Name", { includeHiddenElements: true })
      ).toBeNull()
    );
    rejectRequest(createFieldError("name", "forbidden"));
    expect(await screen.findByText(/do not have permission/)).toBeOnTheScreen();
  });
});

describe.each([
  ["on a screen", Fragment],
  ["in a sheet", props => <Sheet title="Item" onClose={jest.fn()} {...props} />]
])("a button %s that asks for confirmation", (_name, Container) => {
  function DeleteButton() {
    const confirm = useConfirm();
    async function deleteItem() {
      if (await confirm({ title: "Delete it?", confirmLabel: "Confirm" })) {
        await new Promise(() => {});
      }
    }
    return (
      <Container>
        <Button label="Delete" onPress={deleteItem} />
      </Container>
    );
  }

  async function openDialog() {
    await renderScreen(DeleteButton);
    await pressButton("Delete");
    await screen.findByText("Delete it?");
  }

  test("shows no spinner while the user decides", async () => {
    await openDialog();
    expect(
      screen.queryByLabelText("Loading", { includeHiddenElements: true })
    ).toBeNull();
  });

  test("shows a spinner during the confirmed action", async () => {
    await openDialog();
    await pressButton("Confirm");
    expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
  });
});

describe("failures", () => {
  test("a mutation fails without a request while offline", async () => {
    const { server, platform } = await renderScreen(function SaveButton() {
      const { mutate } = useApiMutation("addContact");
      return (
        <Button
          label="Save"
          onPress={() => mutate({ params: { id: createId() } })}
        />
      );
    });
    platform.network.setOnline(false);
    await pressButton("Save");
    await screen.findByText(/Cannot reach the server/);
    expect(server.requests.map(({ name }) => name)).not.toContain("addContact");
  });

  test("a denied permission links to the settings", async () => {
    const { platform } = await renderScreen(() => (
      <Button
        label="Locate"
        onPress={() => Promise.reject(new DeviceError("location", "denied"))}
      />
    ));
    await pressButton("Locate");
    await pressButton("Open settings");
    expect(platform.links.openSettings).toHaveBeenCalled();
  });

  test("a refused queue item shows its reason until it is discarded", async () => {
    const { session } = await renderScreen(function QueuedContacts() {
      return useQueuedRequests("addContact").map(item => (
        <QueuedItemRow key={item.id} item={item} title="New contact" />
      ));
    });
    const id = createId();
    enqueueRequest(session.sendQueue, {
      id,
      route: "addContact",
      input: { params: { id } }
    });
    await pressButton(/no longer exists/);
    await pressButton("Discard");
    await screen.findByText("Discard this unsent item?");
    await pressButton("Discard");
    await waitFor(() =>
      expect(session.sendQueue.store.getState().items).toEqual([])
    );
  });
});
