import { Component } from "react";

/** Shows `fallback` in place of children that throw. React has no hook for this. */
class Boundary extends Component {
    state = { failed: false };

    static getDerivedStateFromError() {
        return { failed: true };
    }

    render() {
        const { fallback: Fallback, children } = this.props;
        if (!this.state.failed) return children;
        return <Fallback onRetry={() => this.setState({ failed: false })} />;
    }
}

export default Boundary;
