export const gitScreens = <></>;
