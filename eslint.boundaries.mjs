import { readdirSync } from 'node:fs';

const features = readdirSync(new URL('src/features', import.meta.url));

const zone = (target, from, message, except) => ({
  target,
  from,
  message,
  ...(except && { except }),
});

const INFRASTRUCTURE = ['services', 'ui', 'i18n', 'stores', 'hooks', 'types'].map(
  (name) => `src/${name}`,
);

/** Zones are matched on resolved files, so a relative path cannot get round one. */
export const zones = [
  zone(
    ['src', 'packages', 'server', 'plugins'],
    ['dev', '__tests__', 'e2e', 'bench'],
    'Only tests and benchmarks import dev/ or test code.',
  ),
  zone(
    'packages/engine',
    ['packages/protocol', 'server', 'src'],
    'The engine depends on no other part.',
  ),
  zone('packages/protocol', ['server', 'src'], 'The protocol depends on the engine alone.'),
  zone('server', 'src', 'The server does not import the app.'),
  zone('src', 'server', 'The app knows the server only through the protocol.'),
  zone(
    ['src', 'server'],
    ['packages/*/src/**/!(index).ts'],
    'Import a package through its entry points.',
  ),
  zone(INFRASTRUCTURE, ['src/features', 'src/app'], 'Services and shared parts know no feature.'),
  zone(
    'src/services',
    ['src/ui', 'src/i18n', 'src/stores', 'src/hooks'],
    'Services give codes, and leave words and drawing to others.',
  ),
  zone('src/features', 'src/app', 'Features do not import routes.'),
  zone(
    'src/features/*/{model,hooks}/**',
    'src/features/*/components/**',
    'Models and hooks do not import components.',
  ),
  ...features.flatMap((name) => {
    const others = features
      .filter((other) => other !== name)
      .map((other) => `src/features/${other}`);
    const folder = `src/features/${name}`;
    const entry = zone(['src/app', ...others], folder, `Import ${name} through its index.ts.`, [
      './index.ts',
    ]);
    return name === 'shell' && others.length > 0
      ? [entry, zone(others, folder, 'Only routes import the shell.')]
      : [entry];
  }),
];

export const restrictedEverywhere = [
  { name: 'zod', message: 'Import zod/v4: on a phone the two are separate copies.' },
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>: the root holds every icon.',
    allowTypeImports: true,
  },
];

export const restrictedInPackages = [
  {
    regex: '^(@?react|@?expo)',
    message: 'The engine and the protocol run on phones and servers alike.',
  },
];
