export const announcementScreens = {
  anywhere: {},
  inEdition: {},
};
