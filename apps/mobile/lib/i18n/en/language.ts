export const language = {
  language: {
    title: "Language",
    device: "Device language",
    notSaved: "This device couldn’t save your choice. It lasts until the app closes.",
  },
};
