@tailwind base;
@tailwind components;
@tailwind utilities;

/* Defaults of the shared parts. In this layer, any utility class overrides them. */
@layer components {
  .touch-target {
    @apply min-h-12 min-w-12;
  }
  .button {
    @apply flex-row items-center justify-center gap-1.5 rounded-lg px-2.5 py-2;
  }
  .card {
    @apply rounded-xl p-4;
  }

  /* The type scale behind <Text variant>. */
  .type-hero {
    @apply font-bold text-8xl text-brand;
  }
  .type-figure {
    @apply font-bold text-4xl text-main;
  }
  .type-headline {
    @apply font-bold text-2xl text-main;
  }
  .type-title {
    @apply font-bold text-xl text-main;
  }
  .type-heading {
    @apply font-bold text-base text-main;
  }
  .type-strong {
    @apply font-semibold text-base text-main;
  }
  .type-body {
    @apply font-normal text-base text-main;
  }
  .type-label {
    @apply font-semibold text-sm text-soft;
  }
  .type-note {
    @apply font-normal text-sm text-muted;
  }
  .type-caption {
    @apply font-normal text-xs text-muted;
  }
  .type-tag {
    @apply font-bold text-2xs text-brand;
  }
}
