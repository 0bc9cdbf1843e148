appId: app.draftside
name: Compare two free agents, then swap one for a squad player
---
- runFlow:
    file: support/connect-team.yaml
    env:
      TEAM_NAME: Net Six and Chill
- tapOn: Free Agents(, tab.*)?
- tapOn:
    text: DEF
    index: 0
- longPressOn: .*, Defender, Form .*
- assertVisible: Compare .* with….*
- tapOn:
    text: MID
    index: 0
- tapOn: .*, Midfielder, Form .*
- assertVisible: Points per gameweek from .*
- tapOn: Swap .+
- assertVisible: Your squad
- tapOn:
    text: Choose .*
    index: 0
- assertVisible: .*In your squad
