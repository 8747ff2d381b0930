/* Linux has neither San Francisco nor Roboto, so the preview uses Inter. Icon fonts are set inline and keep priority. */
#root :is([dir], input, textarea) {
  font-family: -apple-system, Inter, Roboto, 'Segoe UI', system-ui, sans-serif;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* A multiline TextInput on a phone starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores thumbColor on a Switch that is on, and draws the thumb teal. */
[style*='background-color: rgb(0, 150, 136)'] {
  background-color: white !important;
}
