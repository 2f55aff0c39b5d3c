import { countCharacters } from '@holgabun/contracts/common/fields';
import { formatItemList, MAX_ITEM_LIST_LENGTH } from '@holgabun/contracts/disposal-plans/item-list';
import { MAX_PLAN_ITEM_COUNT } from '@holgabun/contracts/disposal-plans/plan-rules';
import type { ItemMatch } from '@holgabun/contracts/disposal-plans/proposals';
import { MAX_LINE_QTY } from '@holgabun/contracts/orders/order-rules';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/api-error';
import { matchItemList } from '../../../api/disposal-plans';
import { Button, Notice, TextField } from '../../../components/ui';
import { getErrorCodeText } from '../../../localization/messages';
import { formatPlanItem, getLocalName } from '../plan-text';
import { addEntry } from './draft-items';
import type { PlanForm } from './plan-draft';

export const LIST_LIMITS = { itemLimit: MAX_PLAN_ITEM_COUNT, qtyLimit: MAX_LINE_QTY };

function UnaddedNotice({
  match,
  onConfirm,
}: {
  match: ItemMatch;
  onConfirm: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { name, entry, isPartialMatch } = match;
  if (!entry || !isPartialMatch) {
    const message = entry ? t('plans.list.limit', LIST_LIMITS) : t('plans.list.unknown');
    return <Notice tone="warning" title={name} message={message} />;
  }
  const entryName = getLocalName(entry);
  return (
    <Notice
      icon="help-circle-outline"
      title={name}
      message={t('plans.list.similar', { name: entryName })}
      action={{ label: t('plans.list.addSimilar', { name: entryName }), onPress: onConfirm }}
    />
  );
}

/** Adds the items of a typed list. What it cannot add stays in the field. */
export function TypedListField({ form }: { form: PlanForm }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'typedList' });
  const [addedNames, setAddedNames] = useState<string[]>([]);
  const [unaddedMatches, setUnaddedMatches] = useState<ItemMatch[]>([]);
  const matchMutation = useMutation({ mutationFn: matchItemList, onSuccess: addMatches });
  const text = field.value.trim();
  const isTooLong = countCharacters(text) > MAX_ITEM_LIST_LENGTH;

  function addMatches(matches: ItemMatch[]): void {
    const names: string[] = [];
    const remainingMatches: ItemMatch[] = [];
    for (const match of matches) {
      const { entry, qty, isPartialMatch } = match;
      if (entry && !isPartialMatch && addEntry(form, entry, qty)) {
        names.push(formatPlanItem({ ...entry, qty }));
      } else {
        remainingMatches.push(match);
      }
    }
    setAddedNames(names);
    setUnaddedMatches(remainingMatches);
    field.onChange(formatItemList(remainingMatches));
  }

  function confirmMatch(confirmedMatch: ItemMatch): void {
    addMatches(
      unaddedMatches.map((match) =>
        match === confirmedMatch ? { ...match, isPartialMatch: false } : match,
      ),
    );
  }

  function changeText(newText: string): void {
    setUnaddedMatches([]);
    matchMutation.reset();
    field.onChange(newText);
  }

  function submitText(): void {
    if (text !== '' && !isTooLong && !matchMutation.isPending) {
      matchMutation.mutate(text);
    }
  }

  function findError(): string | undefined {
    if (isTooLong) {
      return getErrorCodeText('TOO_LONG', { limit: MAX_ITEM_LIST_LENGTH });
    }
    if (matchMutation.error) {
      return getErrorMessage(matchMutation.error);
    }
    return fieldState.error && t('plans.list.notAdded');
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('plans.list.typed')}
        placeholder={t('plans.list.typedPlaceholder')}
        hint={t('plans.list.typedHint')}
        value={field.value}
        editable={!matchMutation.isPending}
        error={findError()}
        onChange={changeText}
        onSubmitEditing={submitText}
      />
      {text !== '' && unaddedMatches.length === 0 && (
        <Button
          label={t('plans.list.add')}
          variant="secondary"
          size="small"
          icon="playlist-plus"
          isLoading={matchMutation.isPending}
          requiresNetwork
          onPress={submitText}
        />
      )}
      {addedNames.length > 0 && (
        <Notice tone="success" title={t('plans.list.added')} message={addedNames.join(', ')} />
      )}
      {unaddedMatches.map((match, index) => (
        <UnaddedNotice key={index} match={match} onConfirm={() => confirmMatch(match)} />
      ))}
    </>
  );
}
