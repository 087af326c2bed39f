name: Tools
description: Node, the JDK and the locked packages
runs:
  using: composite
  steps:
    - uses: actions/setup-node@v4
      with:
        node-version: 20
        cache: npm
    - uses: actions/setup-java@v4
      with:
        distribution: temurin
        java-version: 17
    - run: npm ci
      shell: bash
