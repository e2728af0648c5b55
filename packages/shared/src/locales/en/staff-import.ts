export const staffImport = {
  text: {
    title: "Import staff",
    exportTitle: "Export staff",
    sheetName: "Staff",
    templateName: "Staff template",
    instructionsSheetName: "Instructions",
    columnHeader: "Column",
    instructionHeader: "What to enter",
    introTitle: "Add or update many people at once",
    intro:
      "Choose a CSV or xlsx file. You see every change before anything is saved.",
    getTemplate: "Get the template",
    chooseFile: "Choose a file",
    chooseAnotherFile: "Choose another file",
    columns: "Columns",
    columnsHint:
      "Headers can be English or Chinese, in any order. A column that you leave out changes nothing, and nobody is removed for being absent from the file.",
    previewSubtitle: "Preview: nothing is saved yet",
    encodingHint: "Try another if the file is misread",
    readAs: "Read as {{encoding}}",
    chooseEncoding: "If names look wrong, choose another encoding",
    encodings: {
      "UTF-8": "Unicode",
      GB18030: "Simplified Chinese, also GBK",
      Big5: "Traditional Chinese",
      "windows-1252": "Western European",
      "windows-1250": "Central European",
      "windows-1251": "Cyrillic",
      macintosh: "Western European, from a Mac",
      "UTF-16LE": "Excel's Unicode text"
    },
    tabs: {
      errors: "Problems",
      additions: "New",
      updates: "Changed",
      units: "New units"
    },
    unchanged: "Unchanged",
    rowNumber: "Row {{row}}",
    wholeRow: "Whole row",
    truncated: "Showing the first {{shown, number}} of {{total, number}}.",
    fixErrors_one:
      "Fix 1 problem and choose the file again. Until then nothing is imported.",
    fixErrors_other:
      "Fix {{count, number}} problems and choose the file again. Until then nothing is imported.",
    nothingToChange: "Everyone in this file is already up to date.",
    noRows: "This file has a header but no people.",
    ignoredColumns: "Columns not imported: {{columns}}",
    apply_one: "Import 1 person",
    apply_other: "Import {{count, number}} people",
    confirmTitle_one: "Import 1 person?",
    confirmTitle_other: "Import {{count, number}} people?",
    confirmInvitations:
      "The changes apply at once, and new members are mailed an activation code.",
    confirmChanges: "The changes apply at once.",
    confirm: "Import",
    applied: "The import is complete.",
    appliedWithInvitations:
      "The import is complete. Invitations are on their way.",
    viewMembers: "View members",
    instructions: {
      workId:
        "Required. A known work ID updates that person; any other adds a new one.",
      name: "Required for a new person.",
      email: "Required for a new person, whose activation code goes there.",
      unit: "Required for a new person. A path below your unit, such as Finance/Budget, or your unit's own name. Missing units are created.",
      title: "Optional. An empty cell clears it.",
      phone: "Optional. An empty cell clears it.",
      role: "Optional: Staff, Approver or Admin. An empty cell keeps the current role; a new person is Staff.",
      status:
        "Optional: Active or Disabled. An empty cell keeps the current status."
    }
  },
  errors: {
    staff_file_unsupported:
      "This is not a CSV or xlsx file, or it has a password. Save it as CSV or xlsx without a password.",
    staff_file_damaged: "This file is damaged, or is not an xlsx workbook.",
    staff_file_too_large:
      "This file holds too much data. Import at most 50,000 people at a time, without other sheets.",
    staff_file_header_missing:
      "No header row was found. The file needs a “Work ID” column and at least one other, such as Name, E-mail or Unit.",
    staff_file_duplicate_column: "The column “{{header}}” appears twice.",
    staff_file_several_sheets:
      "Several sheets list staff ({{sheets}}). Put everyone on one sheet.",
    staff_file_unclosed_quote:
      "A quotation mark in row {{row}} is never closed.",
    unknown_encoding: "This text encoding is not supported.",
    staff_row_duplicate: "Row {{limit}} has the same value.",
    staff_row_column_missing:
      "This is a new person, so the file needs this column.",
    staff_row_extra_cells:
      "This row has more cells than the header. Put text that contains the separator in quotation marks.",
    staff_row_garbled:
      "Some characters could not be read. Choose another encoding, or save the file as xlsx.",
    staff_row_rounded_number:
      "The spreadsheet has rounded this number. Format the column as text and enter it again.",
    staff_row_formula_error: "This cell holds a formula error.",
    staff_row_unknown_role: "Use Staff, Approver or Admin.",
    staff_row_unknown_status: "Use Active or Disabled.",
    staff_row_member_outside_scope:
      "This work ID belongs to someone outside the units that you manage.",
    staff_row_unit_outside_scope: "This is outside the units that you manage."
  }
};
