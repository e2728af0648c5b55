import type { FormFile } from "@chancery/client";
import Paperclip from "lucide-react-native/icons/paperclip";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FieldFrame,
  useField,
  type FieldProps
} from "../../../components/form";
import { Button, RowGroup } from "../../../components/ui";
import { UploadRow } from "./UploadRow";
import { useFileList, type FileListOptions } from "./use-file-list";

/** The controlled input behind `AttachmentsField`. */
export function AttachmentsInput(props: FileListOptions): ReactNode {
  const { t } = useTranslation();
  const { isFull, addFiles, removeFile } = useFileList(props);
  return (
    <>
      {props.files.length > 0 && (
        <RowGroup>
          {props.files.map(file => (
            <UploadRow
              key={file.id}
              file={file}
              onRemove={() => removeFile(file)}
            />
          ))}
        </RowGroup>
      )}
      {!isFull && (
        <Button
          isCompact
          variant="secondary"
          icon={Paperclip}
          label={t("files.addFile")}
          onPress={addFiles}
        />
      )}
    </>
  );
}

interface FileFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  maxBytes?: number;
}

/** The value is a `FormFile[]`. */
export function AttachmentsField<Values extends FieldValues, Output>(
  props: FileFieldProps<Values, Output> & { maxCount: number }
): ReactNode {
  const { value, onChange, error } = useField<FormFile[], Values, Output>(
    props
  );
  return (
    <FieldFrame label={props.label} hint={props.hint} error={error}>
      <AttachmentsInput
        files={value ?? []}
        maxCount={props.maxCount}
        maxBytes={props.maxBytes}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

/** The value is a `FormFile` or null. */
export function FileField<Values extends FieldValues, Output>(
  props: FileFieldProps<Values, Output>
): ReactNode {
  const { value, onChange, error } = useField<FormFile, Values, Output>(props);
  return (
    <FieldFrame label={props.label} hint={props.hint} error={error}>
      <AttachmentsInput
        files={value ? [value] : []}
        maxCount={1}
        maxBytes={props.maxBytes}
        onChange={([file]) => onChange(file ?? null)}
      />
    </FieldFrame>
  );
}
