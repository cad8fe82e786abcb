import { createTodoTitle, type AiResult, type MessageHeader } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addExtractedTodos, hasTodoForItem } from '../../services/todos/extractedTodos';
import { GuardedSheet } from '../todos/GuardedSheet';
import { Banner, TextButton } from '../ui';
import { ActionItemRow, type Proposal } from './ActionItemRow';

function createProposals(message: MessageHeader, { items = [] }: AiResult): Proposal[] {
  return items.map((item) => {
    const isAlreadyAdded = hasTodoForItem(message, item);
    return { ...item, isAlreadyAdded, isSelected: !isAlreadyAdded };
  });
}

interface ExtractedActionsSheetProps {
  message: MessageHeader;
  result: AiResult;
  onClose: () => void;
}

export function ExtractedActionsSheet({ message, result, onClose }: ExtractedActionsSheetProps) {
  const { t } = useTranslation('ai');
  const [proposals, setProposals] = useState(() => createProposals(message, result));
  const selectedItems = proposals
    .filter((proposal) => proposal.isSelected)
    .map((proposal) => ({ ...proposal, title: createTodoTitle(proposal.title) ?? '' }));
  const canAdd = selectedItems.length > 0 && selectedItems.every((item) => item.title !== '');

  function changeProposal(changedIndex: number, changes: Partial<Proposal>) {
    setProposals((current) =>
      current.map((proposal, index) =>
        index === changedIndex ? { ...proposal, ...changes } : proposal,
      ),
    );
  }

  function addSelected() {
    addExtractedTodos(message, selectedItems);
    onClose();
  }

  return (
    <GuardedSheet
      title={t('actions.title')}
      subtitle={t('used', { count: result.usage.credits })}
      hasTypedText={proposals.some(({ title }, index) => title !== result.items?.[index]?.title)}
      footer={
        <TextButton label={t('actions.addSelected')} disabled={!canAdd} onPress={addSelected} />
      }
      onClose={onClose}
    >
      {(result.truncated || result.outputTruncated) && (
        <Banner tone="warning" title={t('actions.incomplete')} />
      )}
      {proposals.map((proposal, index) => (
        <ActionItemRow
          key={index}
          proposal={proposal}
          index={index}
          onChange={(changes) => changeProposal(index, changes)}
        />
      ))}
    </GuardedSheet>
  );
}
