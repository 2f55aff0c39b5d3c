import { MAX_SEARCH_QUERY_LENGTH } from '@holgabun/contracts/common/fields';
import { SearchIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface SearchFormProps {
  label: string;
  value: string;
  onSearch: (text: string) => void;
}

export function SearchForm({ label, value, onSearch }: SearchFormProps): ReactNode {
  const { t } = useTranslation();
  const { register, handleSubmit } = useForm({ values: { text: value } });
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
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoComplete="off"
        className="input w-full pr-10"
        {...register('text')}
      />
      <button
        type="submit"
        aria-label={t('common.search')}
        className="absolute right-0 top-0 grid size-10 place-items-center rounded-xl text-muted"
      >
        <SearchIcon className="size-4" />
      </button>
    </form>
  );
}
