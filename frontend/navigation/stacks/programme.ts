export const programmeScreens = {
  anywhere: {},
  inEdition: {},
};
