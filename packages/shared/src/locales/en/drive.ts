export const drive = {
  text: {},
  errors: {
    drive_name_taken: "This folder already has an item with that name.",
    drive_not_a_file: "Choose a file, not a folder.",
    drive_not_a_folder: "Choose a folder, not a file.",
    drive_too_deep: "Folders cannot be nested this deeply.",
    drive_root_is_fixed: "This cannot be done to a whole space.",
    drive_contains_protected_items:
      "This folder holds items that you may not delete or move.",
    drive_move_into_itself: "A folder cannot be moved into itself.",
    drive_move_raises_rights:
      "You cannot move this to a folder where you would have more rights to it.",
    drive_parent_in_trash:
      "Its folder is also in the trash. Restore the folder first.",
    drive_flag_not_held:
      "You can give or take away only rights that you hold, here and on everything inside.",
    drive_duplicate_grantee: "List each person or unit only once.",
    drive_too_many_grants:
      "This is shared with too many people. Share it with their unit instead.",
    drive_duplicate_category: "Another category already has this name.",
    drive_unknown_attribute_value: "Choose one of the category's values.",
    drive_version_type_differs:
      "A new version must be the same type of file as the original.",
    drive_content_mismatch:
      "The file changed or was damaged while it was uploading. Try again.",
    drive_space_not_empty:
      "This unit's drive still holds files. Move or delete them and empty its trash first."
  }
};
