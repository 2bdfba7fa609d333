name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  checks:
    runs-on: ubuntu-latest
    timeout-minutes: 45
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version-file: .nvmrc
          cache: npm
      - run: npm ci
      - run: npm run lint
      - run: npm run lint:unused
      - run: npm run typecheck
      - run: npm test
      - run: npm run test:native
      - run: npm run test:browser
        env:
          CHROMIUM_PATH: /usr/bin/google-chrome
      - run: npm run bundle

  android:
    needs: checks
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version-file: .nvmrc
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - name: Build the unsigned release APK
        working-directory: android
        run: ./gradlew assembleRelease -PreactNativeArchitectures=arm64-v8a
      - name: Check the merged permissions and the page alignment
        env:
          APK_PATH: android/app/build/outputs/apk/release/app-release-unsigned.apk
        run: |
          build_tools="$ANDROID_HOME/build-tools/37.0.0"
          "$build_tools/aapt2" dump permissions "$APK_PATH" > permissions.txt
          if grep android.permission.INTERNET permissions.txt; then
            echo "The release APK declares INTERNET." >&2
            exit 1
          fi
          "$build_tools/zipalign" -c -P 16 4 "$APK_PATH"

  ios:
    needs: checks
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version-file: .nvmrc
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios
      - name: Build the unsigned release app for the simulator
        run: >
          xcodebuild build -quiet
          -workspace ios/Winnow.xcworkspace -scheme Winnow -configuration Release
          -destination 'generic/platform=iOS Simulator' -derivedDataPath build/xcode
          ARCHS=arm64 CODE_SIGNING_ALLOWED=NO
      - name: Check that the extension and the resources are bundled
        working-directory: build/xcode/Build/Products/Release-iphonesimulator/Winnow.app
        run: ls PlugIns/WinnowShare.appex Assets.car Inter-Regular.ttf Ionicons.ttf PrivacyInfo.xcprivacy main.jsbundle
