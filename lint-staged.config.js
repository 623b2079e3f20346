module.exports = {
  '*.{js,mjs,ts,tsx}': ['eslint --max-warnings 0 --no-warn-ignored --fix', 'prettier --write'],
  '*.{css,json,md}': 'prettier --write',
  '*.py': ['server/.venv/bin/ruff check --fix', 'server/.venv/bin/ruff format'],
};
