import type { AiResult } from '@letterdone/core';
import { useState } from 'react';
import type { AiToolRequest } from '../services/api/backend';
import type { DraftEditor } from '../services/compose/draftEditor';
import { useAiTool } from './useAi';

interface Rewrite {
  result: AiResult;
  /** The version that the draft does not show: the user's text, or the AI's once `isRestored`. */
  otherText: string;
  isRestored: boolean;
}

/** Replaces the text of a draft with an AI answer. The signature and the quote are other fields. */
export function useDraftRewrite(editor: DraftEditor) {
  const { runTool, isRunning, streamedText } = useAiTool();
  const [lastTool, setLastTool] = useState<AiToolRequest['tool'] | null>(null);
  const [rewrite, setRewrite] = useState<Rewrite | null>(null);

  function applyResult(result: AiResult) {
    const currentText = editor.getDraft().text;
    // After several rewrites in a row, the text to restore is still the user's own.
    const otherText = currentText === rewrite?.result.text ? rewrite.otherText : currentText;
    setRewrite({ result, otherText, isRestored: false });
    editor.updateDraft({ text: result.text });
  }

  function startRewrite(request: AiToolRequest) {
    setLastTool(request.tool);
    runTool(request, { onSuccess: applyResult });
  }

  /** Exchanges the two versions, so that edits to neither are lost. */
  function swapVersions() {
    if (!rewrite) return;
    setRewrite({ ...rewrite, otherText: editor.getDraft().text, isRestored: !rewrite.isRestored });
    editor.updateDraft({ text: rewrite.otherText });
  }

  return {
    runningTool: isRunning ? lastTool : null,
    streamedText,
    rewrite,
    startRewrite,
    swapVersions,
  };
}
