export const fileScreens = <></>;
