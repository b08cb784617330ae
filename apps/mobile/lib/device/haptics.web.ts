const buzz =
  (...pattern: number[]) =>
  () => {
    // Safari has no vibration, and other browsers refuse it before the first tap.
    if ("vibrate" in navigator && navigator.userActivation.hasBeenActive)
      navigator.vibrate(pattern);
  };

export const haptics = {
  tap: buzz(10),
  good: buzz(40),
  caution: buzz(60, 80, 60),
  bad: buzz(60, 80, 60, 80, 60),
  buzz: buzz(400),
  summon: buzz(400, 150, 400),
};
