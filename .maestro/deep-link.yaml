appId: app.draftside
name: Open a link from a cold start
---
- runFlow:
    file: support/connect-team.yaml
    env:
      TEAM_NAME: Net Six and Chill
- stopApp
- openLink: draftside://alerts
# iOS asks before it opens a custom scheme.
- runFlow:
    when:
      visible: Open in .*Draftside.*
    commands:
      - tapOn: Open
- assertVisible: Scoring.*
