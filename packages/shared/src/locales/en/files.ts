export const files = {
  text: {
    addFile: "Attach a file",
    addPhoto: "Add a photo",
    takePhoto: "Take a photo",
    choosePhoto: "Choose from photos",
    chooseFile: "Choose a file",
    preparingVideo: "Preparing the video: {{percent}}%",
    tooLarge: "Not added: {{names}}. A file can be at most {{limit}}.",
    tooMany_one: "The limit is reached, so one file was not added.",
    tooMany_other: "The limit is reached, so {{count}} files were not added.",
    uploading: "Uploading {{name}}",
    uploadProgress: "{{percent}}% of {{size}}",
    uploadWaiting: "Uploads when you are back online",
    retryUpload: "Retry uploading {{name}}",
    cancelUpload: "Cancel uploading {{name}}",
    download: "Download",
    downloading: "Downloading",
    openElsewhere: "Open in another app",
    saveToPhotos: "Save to photos",
    savedToPhotos: "Saved to your photos",
    unplayable: "This phone cannot play this file.",
    preparingPreview: "Preparing the preview",
    previewOffline: "The preview is available when you are back online.",
    simplified: "Text only. Layout, pictures and number formats are not shown.",
    viewOnly: "View only",
    pagePosition: "Page {{number}} of {{total}}",
    photoPosition: "Photo {{number}} of {{total}}",
    previousPhoto: "Previous photo",
    nextPhoto: "Next photo",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    voice: {
      holdToTalk: "Hold to talk",
      hint: "Starts recording. Activate it again to finish.",
      finish: "Finish recording",
      discard: "Discard recording",
      slideToCancel: "Slide to cancel",
      releaseToCancel: "Release to cancel",
      secondsLeft: "{{seconds}} s left",
      tooShort: "That was too short. Hold the button while you speak.",
      play: "Play voice clip",
      stop: "Stop voice clip"
    }
  },
  errors: {
    invalid_file_name: "A name cannot contain / or \\, or be only dots.",
    file_too_large: "A file can be at most {{megabytes}} MB.",
    attachment_too_large: "One of the files is too large to attach here.",
    attachment_wrong_kind: "This type of file cannot be attached here.",
    voice_clip_too_long:
      "A voice clip can be at most 60 seconds long. Record it again.",
    attachment_unavailable:
      "One of the files is no longer available. Remove it and attach it again.",
    preview_pending: "The preview is still being prepared.",
    preview_locked:
      "This file is protected by a password, so it has no preview.",
    preview_damaged:
      "This file is damaged, or is not of the type that its name says.",
    preview_empty: "This file is empty.",
    preview_too_large: "This file is too large or too complex to preview.",
    preview_needs_libreoffice:
      "The server needs LibreOffice to preview this file. Ask your admin.",
    preview_unsupported: "This type of file has no preview.",
    upload_incomplete: "The upload was interrupted. Try again.",
    storage_full: "The server has no space for this file. Tell your admin."
  }
};
