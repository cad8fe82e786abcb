import type { DraftEditor } from '../../../services/compose/draftEditor';
import { WritingTools } from '../../ai/WritingTools';
import { ReplyReminder } from '../../todos/ReplyReminder';

interface ComposeToolsProps {
  editor: DraftEditor;
}

/** The controls below the draft. */
export function ComposeTools({ editor }: ComposeToolsProps) {
  const remindAt = editor.useEditorState((state) => state.draft.remindAt);
  return (
    <>
      <WritingTools editor={editor} />
      <ReplyReminder
        value={remindAt}
        onChange={(value) => editor.updateDraft({ remindAt: value })}
      />
    </>
  );
}
