@tailwind base;
@tailwind components;
@tailwind utilities;

/* A phone draws no focus outline around a text input. */
input:focus,
textarea:focus {
  outline: none;
}
