@tailwind base;
@tailwind components;
@tailwind utilities;

/* Phones break Korean lines between words. */
body {
  word-break: keep-all;
}

/* A phone draws no focus ring inside a field and gives a field no intrinsic width. */
input,
textarea,
select {
  min-width: 0;
  outline: none;
}
