export const importing = {
  pickerFailed: "Couldn't open your files. Please try again.",
};
