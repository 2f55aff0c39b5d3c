import type { FieldError } from '@holgabun/contracts/common/errors';
import { countCharacters, MAX_SEARCH_QUERY_LENGTH } from '@holgabun/contracts/common/fields';
import { SearchIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateFieldError } from '../../api/error-messages';

const TOO_LONG_ERROR: FieldError = {
  code: 'TOO_LONG',
  message: `text must be at most ${MAX_SEARCH_QUERY_LENGTH} characters`,
  limit: MAX_SEARCH_QUERY_LENGTH,
};

interface SearchFormProps {
  label: string;
  value: string;
  onSearch: (text: string) => void;
}

export function SearchForm({ label, value, onSearch }: SearchFormProps): ReactNode {
  const { t } = useTranslation();
  const { register, handleSubmit, formState } = useForm({
    mode: 'onChange',
    values: { text: value },
  });
  const isTooLong = Boolean(formState.errors.text);
  const submitSearch = handleSubmit(({ text }) => onSearch(text.trim()));
  return (
    <form
      role="search"
      aria-label={label}
      className="relative w-72 max-w-full"
      onSubmit={submitSearch}
    >
      <input
        type="text"
        aria-label={label}
        placeholder={label}
        aria-invalid={isTooLong}
        autoComplete="off"
        className="input w-full pr-10"
        {...register('text', {
          validate: (text) => countCharacters(text.trim()) <= MAX_SEARCH_QUERY_LENGTH,
        })}
      />
      <button
        type="submit"
        aria-label={t('common.search')}
        className="absolute right-0 top-0 grid size-10 place-items-center rounded-xl text-muted"
      >
        <SearchIcon className="size-4" />
      </button>
      {isTooLong && (
        <p role="alert" className="mt-1 text-xs text-error">
          {translateFieldError(t, TOO_LONG_ERROR)}
        </p>
      )}
    </form>
  );
}
