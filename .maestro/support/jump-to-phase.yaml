# Moves the dev server's simulated season to PHASE.
appId: app.draftside
---
- evalScript: >-
    ${http.post('http://127.0.0.1:3001/jump', {
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ phase: PHASE }) })}
