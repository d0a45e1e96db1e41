export type Trouble = 'saveFailing' | 'readFailed' | 'dataSetAside' | 'updateNeeded';

type Troubles = {
  shown: () => readonly Trouble[];
  set: (trouble: Trouble, present: boolean) => void;
  /** Puts a trouble away until it has ended and come again. */
  dismiss: (trouble: Trouble) => void;
};

export function createTroubles(onChange: () => void): Troubles {
  const present = new Set<Trouble>();
  let shown: readonly Trouble[] = [];

  function dismiss(trouble: Trouble): void {
    shown = shown.filter((other) => other !== trouble);
    onChange();
  }

  function set(trouble: Trouble, isPresent: boolean): void {
    if (isPresent && !present.has(trouble)) {
      present.add(trouble);
      shown = [...shown, trouble];
      onChange();
    } else if (!isPresent && present.delete(trouble)) {
      dismiss(trouble);
    }
  }

  return { shown: () => shown, set, dismiss };
}
