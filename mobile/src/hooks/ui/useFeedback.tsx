import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from "react";
import { createStore, type StoreApi } from "zustand";

type Question = {
  title: string;
  text?: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
  /** Something more that a yes does. It starts ticked. */
  option?: { label: string; sub?: string; onChange: (isTicked: boolean) => void };
};
type Toast = { text: string; failed?: boolean; action?: { label: string; onPress: () => unknown } };

export type Feedback = {
  question: (Question & { answer: (yes: boolean) => void }) | null;
  toast: Toast | null;
  /** The mounted outlets. The last lies on top, and shows the question and the toast. */
  outlets: string[];
  ask: (question: Question) => Promise<boolean>;
  say: (text: string, options?: Omit<Toast, "text">) => void;
};

function createFeedback(): StoreApi<Feedback> {
  return createStore<Feedback>((set, get) => ({
    question: null,
    toast: null,
    outlets: [],
    ask: (question) =>
      new Promise((resolve) => {
        get().question?.answer(false);
        const answer = (yes: boolean) => {
          set({ question: null });
          resolve(yes);
        };
        set({ question: { ...question, answer } });
      }),
    say: (text, options) => set({ toast: { text, ...options } }),
  }));
}

const FeedbackContext = createContext<StoreApi<Feedback> | null>(null);

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [feedback] = useState(createFeedback);
  return <FeedbackContext value={feedback}>{children}</FeedbackContext>;
}

export function useFeedback(): StoreApi<Feedback> {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error("FeedbackProvider is missing.");
  return feedback;
}

/** For a sheet or a form. Whoever opens one has moved on, and the last save's Undo would lie over its controls. */
export function useWithoutActionToast(): void {
  const feedback = useFeedback();
  useEffect(() => {
    if (feedback.getState().toast?.action) feedback.setState({ toast: null });
  }, [feedback]);
}

/** Asks a yes-or-no question in a sheet. */
export function useConfirm(): Feedback["ask"] {
  return useFeedback().getState().ask;
}

/** Says for a few seconds what just happened. */
export function useToast(): Feedback["say"] {
  return useFeedback().getState().say;
}
