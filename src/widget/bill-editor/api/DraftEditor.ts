import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createDraft,
  evaluateDraft,
  saveBill,
  writeDraft,
  type BillDraft,
  type DraftEvaluation,
} from '~/entity/bill-draft/core';
import type { BillRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

export interface EditorState {
  draft: BillDraft;
  evaluation: DraftEvaluation;
  /** Outside `editing` the state is frozen: the saved bill's own stock would show as a shortage. */
  phase: 'editing' | 'saving' | 'saved';
  hasWriteFailed: boolean;
}

/** Holds the draft with its evaluation, and stores the draft after each edit. */
export class DraftEditor {
  readonly state: StoreApi<EditorState>;

  constructor(
    readonly store: ShopStore,
    draft: BillDraft
  ) {
    const evaluation = evaluateDraft(store, draft);
    this.state = createStore<EditorState>(() => ({
      draft,
      evaluation,
      phase: 'editing',
      hasWriteFailed: false,
    }));
  }

  get draft(): BillDraft {
    return this.state.getState().draft;
  }

  get evaluation(): DraftEvaluation {
    return this.state.getState().evaluation;
  }

  /** Applies `edit`. An `edit` that returns null changes nothing. */
  updateDraft(edit: (draft: BillDraft) => BillDraft | null): void {
    const draft = this.isEditing ? edit(this.draft) : null;
    if (draft === null) return;
    this.state.setState({ draft, evaluation: evaluateDraft(this.store, draft) });
    writeDraft(this.store, draft).then(
      () => this.state.setState({ hasWriteFailed: false }),
      () => this.state.setState({ hasWriteFailed: true })
    );
  }

  /** Starts an empty draft of the same bill type. */
  clearDraft(): void {
    this.updateDraft((draft) => createDraft(this.store.shop, draft.billType));
  }

  /** Evaluates the draft again, after the store's data or the day has changed. */
  refreshEvaluation(): void {
    if (this.isEditing) this.state.setState({ evaluation: evaluateDraft(this.store, this.draft) });
  }

  /** Starts the next draft if the last one is saved. */
  resumeEditing(): void {
    if (this.state.getState().phase === 'saved') {
      this.state.setState({ phase: 'editing' });
      this.clearDraft();
    } else {
      this.refreshEvaluation();
    }
  }

  /** Returns null when a save is running or complete. After a rejection the draft is unchanged. */
  async saveDraft(): Promise<BillRecord | null> {
    if (!this.isEditing) return null;
    this.state.setState({ phase: 'saving' });
    try {
      // The stored draft must be this one, or a restart could offer an older, saved one again.
      await writeDraft(this.store, this.draft);
      const bill = await saveBill(this.store, this.draft);
      this.state.setState({ phase: 'saved' });
      return bill;
    } catch (error) {
      this.state.setState({ phase: 'editing' });
      this.refreshEvaluation();
      throw error;
    }
  }

  /** Resolves when no save is running. */
  waitForSave(): Promise<void> {
    if (this.state.getState().phase !== 'saving') return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribe = this.state.subscribe(({ phase }) => {
        if (phase === 'saving') return;
        unsubscribe();
        resolve();
      });
    });
  }

  private get isEditing(): boolean {
    return this.state.getState().phase === 'editing';
  }
}
