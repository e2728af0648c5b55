import { DeviceError, type DeviceAbility } from "@chancery/mobile/platform";

type FileChooserOptions = Partial<
  Pick<HTMLInputElement, "accept" | "multiple" | "capture">
>;

export function openFileChooser(
  ability: DeviceAbility,
  options: FileChooserOptions
): Promise<[File, ...File[]]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", hidden: true, ...options });
  document.body.append(input);
  return new Promise((resolve, reject) => {
    input.onchange = input.oncancel = () => {
      const [firstFile, ...otherFiles] = input.files ?? [];
      input.remove();
      if (firstFile) resolve([firstFile, ...otherFiles]);
      else reject(new DeviceError(ability, "cancelled"));
    };
    input.click();
  });
}
