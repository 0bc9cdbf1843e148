# Starts from a fresh install and connects TEAM_NAME.
appId: app.draftside
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: Team name
    # A debug build waits for Metro's first bundle.
    timeout: 120000
- tapOn: Team name
- inputText: ${TEAM_NAME}
# The suffix distinguishes the result row's label from the text in the search field.
- tapOn: ${TEAM_NAME}.+
- runFlow:
    when:
      visible: Never miss a goal
    commands:
      - tapOn: Not now
- assertVisible: ${TEAM_NAME}.*Switch team
