@tailwind base;
@tailwind components;
@tailwind utilities;

/* A phone draws no focus ring inside a field and gives a field no intrinsic width. */
input,
textarea,
select {
  min-width: 0;
  outline: none;
}
