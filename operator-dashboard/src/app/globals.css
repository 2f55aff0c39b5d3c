@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  * {
    @apply border-border;
  }

  body {
    @apply text-pretty break-keep bg-background text-sm text-foreground antialiased print:bg-transparent;
    overflow-wrap: break-word;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }

  @page {
    margin: 12mm;
  }
}

@layer components {
  .input {
    @apply min-h-10 min-w-0 rounded-xl border border-border-strong bg-surface px-3 py-2 placeholder:text-placeholder focus-visible:-outline-offset-1 aria-[invalid=true]:border-error aria-[invalid=true]:outline-error;
  }

  .checkbox {
    @apply size-4 align-middle accent-primary;
  }

  .cell {
    @apply px-3 py-3 first:pl-5 last:pr-5 print:!p-2;
  }

  .link {
    @apply rounded font-semibold text-primary underline underline-offset-4;
  }
}
