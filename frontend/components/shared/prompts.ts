import { create } from 'zustand';

import type { ButtonProps, IconName } from '@/components/common';

interface Confirmation {
  title: string;
  message?: string;
  /** Names the deed, such as "Remove", never "Yes". */
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  danger?: boolean;
}

interface Prompt extends Omit<Confirmation, 'confirmLabel'> {
  choices: Omit<ButtonProps, 'onPress'>[];
  /** With the place of the choice, or nothing when the question was waved away. */
  answer: (place?: number) => void;
}

export const usePrompt = create<{ open?: Prompt }>(() => ({}));

function ask(prompt: Omit<Prompt, 'answer'>): Promise<number | undefined> {
  usePrompt.getState().open?.answer();
  return new Promise((resolve) => {
    const answer = (place?: number): void => {
      usePrompt.setState({ open: undefined });
      resolve(place);
    };
    usePrompt.setState({ open: { ...prompt, answer } });
  });
}

/** Resolves to whether the user agreed. */
export async function confirm({ confirmLabel, ...prompt }: Confirmation): Promise<boolean> {
  const variant = prompt.danger ? 'dangerFilled' : 'filled';
  return (await ask({ ...prompt, choices: [{ label: confirmLabel, variant }] })) !== undefined;
}

export interface Action extends Pick<ButtonProps, 'label' | 'icon' | 'writes' | 'disabled' | 'onPress'> {
  danger?: boolean;
}

/** Lists what can be done with a record, and runs the action that is chosen. */
export async function chooseAction(
  actions: (Action | false)[],
  about: Pick<Confirmation, 'title' | 'message' | 'icon'>,
): Promise<void> {
  const offered = actions.filter((action) => action !== false);
  const place = await ask({
    icon: 'more-horiz',
    ...about,
    choices: offered.map(({ danger, ...action }) => ({ ...action, variant: danger ? 'danger' : 'outline' })),
  });
  if (place !== undefined) await offered[place]?.onPress();
}
