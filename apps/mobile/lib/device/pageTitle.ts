/** Phones have no title bar: a screen's heading is its title. */
export const setPageTitle: (title: string) => void = () => undefined;
