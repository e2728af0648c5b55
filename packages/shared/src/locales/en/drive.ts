export const drive = {
  text: {
    title: "Drive",
    name: "Name",
    listSeparator: ", ",
    wholeOrganization: "Whole organization",
    tabs: {
      personal: "My files",
      department: "Department",
      shared: "Shared with me"
    },
    empty: {
      drive: "Drive is empty – upload your first file.",
      folder: "This folder is empty.",
      shared: "Nothing has been shared with you yet.",
      spaces: "You have no department drive. Ask your admin for access."
    },
    sort: {
      title: "Sort by",
      name: "Name",
      newest: "Newest first",
      largest: "Largest first"
    },
    actions: {
      menu: "Actions for {{name}}",
      upload: "Upload",
      chooseFiles: "Choose files",
      findFile: "Find a file",
      backToFiles: "Back to files",
      newFolder: "New folder",
      create: "Create",
      details: "Details and history",
      share: "Share",
      sendToChat: "Send to a chat",
      rename: "Rename",
      move: "Move"
    },
    uploads: {
      title: "Uploads",
      empty: "All uploads are finished.",
      waiting: "Waiting to upload",
      hashing: "Checking the file, {{percent}}%",
      instant: "Instant",
      finished: "Uploaded {{name}}",
      finishedInstantly: "Instant upload: {{name}}",
      failed: "{{name}} was not uploaded. {{reason}}",
      discardTitle: "Discard the upload of {{name}}?",
      discardMessage: "A photo taken in Chancery has no other copy.",
      keep: "Keep",
      failedCount: "{{count}} failed"
    },
    picker: {
      fromDrive: "From drive",
      chooseFile: "Choose from drive",
      viewOnly: "View only, so it cannot be attached",
      tooLarge: "Larger than {{limit}}",
      saveToDrive: "Save to drive",
      saveHere: "Save here",
      saved: "Saved to {{name}}",
      moveTitle: "Move {{name}}",
      moveHere: "Move here",
      moved: "Moved to {{name}}"
    },
    details: {
      title: "Details",
      location: "Location",
      owner: "Added by",
      modified: "Last changed",
      rights: "Your rights",
      search: "Full-text search"
    },
    textStatus: {
      pending: "The text is being read. It will be searchable shortly.",
      indexed: "All of the text is searchable.",
      partly_indexed:
        "The file is very long, so only its first part is searchable.",
      no_text: "Not searchable: it is a scan or a picture, with no text.",
      locked: "Not searchable: it is protected by a password.",
      damaged:
        "Not searchable: it is damaged, or not of the type that its name says.",
      empty: "Not searchable: it is empty.",
      too_large: "Not searchable: it is too large or too complex.",
      needs_libreoffice:
        "Not searchable until your admin installs LibreOffice on the server.",
      unsupported: "This type of file is found by its name and tags only."
    },
    versions: {
      title: "Versions",
      name: "Version {{number}}",
      current: "Current",
      replace: "Replace with a new version",
      restore: "Restore this version",
      restoreHint: "The current version stays in the list.",
      restored: "Restored version {{number}}"
    },
    history: {
      title: "History",
      empty: "Nothing has happened to this item yet.",
      created: "Created it",
      uploaded: "Uploaded it",
      viewed: "Viewed it",
      downloaded: "Downloaded it",
      attached: "Took a copy as an attachment",
      renamed: "Renamed it to {{name}}",
      labelled: "Changed its tags or attributes",
      replaced: "Uploaded a new version",
      version_restored: "Restored an earlier version",
      moved: "Moved it",
      permissions_changed: "Changed who has access",
      trashed: "Moved it to the trash",
      restored: "Restored it from the trash",
      purged: "Deleted it for good"
    },
    labels: {
      title: "Tags and attributes",
      tags: "Tags",
      addTag: "Add a tag",
      tagLimits: "Up to {{maxCount}} tags of {{maxLength}} characters.",
      attributes: "Attributes",
      none: "None"
    },
    categories: {
      title: "Attribute categories",
      edit: "Edit categories",
      explanation:
        "A category, such as Document type, lists the values that a file in this space can have. Files keep a value that you remove here.",
      name: "Category",
      values: "Values",
      addValue: "Add a value",
      add: "Add a category",
      remove: "Remove this category"
    },
    flags: {
      view: { name: "View", description: "Find and read it" },
      download: {
        name: "Download",
        description: "Save or forward it, with no watermark"
      },
      edit: { name: "Edit", description: "Rename, tag and replace it" },
      upload: { name: "Upload", description: "Add items to a folder" },
      share: {
        name: "Share",
        description: "Pass these rights on, and see who read it"
      },
      delete: { name: "Delete", description: "Move it, or put it in the trash" }
    },
    roles: {
      title: "Drive roles",
      viewer: {
        name: "Viewer",
        description: "Reads watermarked previews, and cannot download"
      },
      contributor: {
        name: "Contributor",
        description:
          "Downloads and uploads, and edits or deletes their own uploads"
      },
      manager: {
        name: "Manager",
        description: "Has every right to everything in this space"
      },
      noAccessDescription: "Overrides the role of a wider unit"
    },
    sharing: {
      title: "Sharing",
      hasOwn: "Has its own sharing settings",
      add: "Add people or units",
      whoHasAccess: "Who has access",
      precedence:
        "A person's own entry outranks their unit's, and a unit's outranks that of the units above it.",
      you: "You",
      owner: "The owner",
      admins: "The unit's admins",
      managers: "The space's managers",
      alwaysFullAccess: "Full access, always",
      fullAccess: "Full access",
      noAccess: "No access",
      block: "Block access",
      from: "Inherited from {{name}}",
      fromHidden: "Inherited from a folder above",
      exempt:
        "In {{unit}}, these keep more rights through their own entry: {{names}}",
      inherit: "Inherit access",
      inheritHint: "Entries of the folders above also apply here",
      stopInheriting: {
        title: "Stop inheriting access?",
        message:
          "Everyone whose access is inherited loses it. That can include you, unless you own or manage this space.",
        confirm: "Stop inheriting"
      },
      resumeInheriting: {
        title: "Inherit access again?",
        message:
          "Everyone who has access to the folder above gets the same access here.",
        confirm: "Inherit"
      }
    },
    search: {
      title: "Search drive",
      placeholder: "Search text, names and tags",
      inFolder: "Search this folder",
      hint: "Type words from inside a document, or choose a filter.",
      noResults: "No files match.",
      clearFilters: "Clear filters",
      page: "Page {{number}}",
      detailsOf: "Details of {{name}}",
      filters: {
        kind: "Type",
        date: "Date",
        tag: "Tag",
        attribute: "Attribute"
      },
      any: "Any",
      attributeValue: "{{name}}: {{value}}",
      recentDays: "Last {{days}} days",
      chooseDates: "Choose dates",
      from: "From",
      to: "To"
    },
    kinds: {
      pdf: "PDFs",
      document: "Documents",
      spreadsheet: "Spreadsheets",
      presentation: "Presentations",
      text: "Text files",
      image: "Pictures",
      video: "Videos",
      audio: "Audio",
      archive: "Archives",
      other: "Other files",
      folder: "Folders"
    },
    trash: {
      title: "Trash",
      retention: "Items are kept for {{days}} days",
      empty: "The trash is empty.",
      dates: "Deleted {{trashedOn}} · kept until {{expiresOn}}",
      trashed: "Moved {{name}} to the trash",
      restore: "Restore",
      restored: "Restored {{name}}",
      purge: "Delete for good",
      purgeTitle: "Delete {{name}} for good?",
      purgeMessage: "Its contents and versions cannot be recovered."
    }
  },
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
