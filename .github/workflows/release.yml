name: Release

on:
  push:
    tags: ['v*']

permissions:
  contents: read

jobs:
  check:
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v4
      - name: The signing secrets are set, and the tag names this version
        env:
          TOWLINE_KEYSTORE_BASE64: ${{ secrets.TOWLINE_KEYSTORE_BASE64 != '' }}
          TOWLINE_KEYSTORE_PASSWORD: ${{ secrets.TOWLINE_KEYSTORE_PASSWORD != '' }}
          TOWLINE_KEY_ALIAS: ${{ secrets.TOWLINE_KEY_ALIAS != '' }}
          TOWLINE_KEY_PASSWORD: ${{ secrets.TOWLINE_KEY_PASSWORD != '' }}
        run: |
          for name in "${!TOWLINE_@}"; do
            [ "${!name}" = true ] || { echo "::error::The secret $name is missing."; exit 1; }
          done
          version=v$(jq -r .version package.json)
          [ "$GITHUB_REF_NAME" = "$version" ] || { echo "::error::package.json is at $version."; exit 1; }

  test:
    needs: check
    uses: ./.github/workflows/test.yml

  publish:
    needs: test
    runs-on: ubuntu-latest
    permissions:
      contents: write
    steps:
      - uses: actions/checkout@v4
      - uses: ./.github/actions/tools
      - uses: gradle/actions/setup-gradle@v4
        with:
          cache-disabled: true
      - name: Build and sign the APKs
        env:
          TOWLINE_KEYSTORE_FILE: ${{ runner.temp }}/release.keystore
          TOWLINE_KEYSTORE_BASE64: ${{ secrets.TOWLINE_KEYSTORE_BASE64 }}
          TOWLINE_KEYSTORE_PASSWORD: ${{ secrets.TOWLINE_KEYSTORE_PASSWORD }}
          TOWLINE_KEY_ALIAS: ${{ secrets.TOWLINE_KEY_ALIAS }}
          TOWLINE_KEY_PASSWORD: ${{ secrets.TOWLINE_KEY_PASSWORD }}
        run: |
          base64 --decode <<<"$TOWLINE_KEYSTORE_BASE64" >"$TOWLINE_KEYSTORE_FILE"
          npm run build:android
      - if: always()
        run: rm -f "$RUNNER_TEMP/release.keystore"
      - run: npm run build:companion -- --with-runtimes
      - run: npm run checksums
      - env:
          GH_TOKEN: ${{ github.token }}
        run: gh release create "$GITHUB_REF_NAME" dist/* --verify-tag --notes-file CHANGELOG.md
